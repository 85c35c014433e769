//! Field capacity: the one hard constraint that the search may violate between valid schedules.
//!
//! On a full day no game can move unless another does, so an overload is allowed at a penalty.
//! Each cell has its own weight, which rises while the cell is overloaded.

use std::ops::Range;

use super::level::interpolate_geometrically;
use crate::scheduling::problem::SchedulingProblem;

const INITIAL_WEIGHT: f64 = 0.5;
const MIN_WEIGHT: f64 = 0.05;
/// High enough to forbid an overload.
const MAX_WEIGHT: f64 = 1_000.0;
/// The cap on weights at the start of a round. Higher weights would freeze the search early.
const INITIAL_WEIGHT_CAP: f64 = 3.0;
const GROWTH_RATE: f64 = 0.1;
const DECAY_RATE: f64 = 0.01;

/// A cell is one field group at one instant.
pub struct FieldUsage {
    free_field_counts: Vec<i32>,
    weights: Vec<f64>,
    pub overload_count: i32,
    pub overload_penalty: f64,
}

impl FieldUsage {
    pub fn new(problem: &SchedulingProblem) -> Self {
        let free_field_counts: Vec<i32> = (problem.field_groups.iter())
            .flat_map(|group| vec![group.field_ids.len() as i32; problem.instant_count])
            .collect();
        Self {
            weights: vec![MAX_WEIGHT; free_field_counts.len()],
            free_field_counts,
            overload_count: 0,
            overload_penalty: 0.0,
        }
    }

    pub fn is_free(&self, cells: Range<usize>) -> bool {
        self.free_field_counts[cells].iter().all(|&count| count > 0)
    }

    pub fn is_overloaded(&self, cells: Range<usize>) -> bool {
        self.free_field_counts[cells].iter().any(|&count| count < 0)
    }

    pub fn reserve(&mut self, cells: Range<usize>) {
        for cell in cells {
            self.free_field_counts[cell] -= 1;
            if self.free_field_counts[cell] < 0 {
                self.overload_count += 1;
                self.overload_penalty += self.weights[cell];
            }
        }
    }

    pub fn release(&mut self, cells: Range<usize>) {
        for cell in cells {
            if self.free_field_counts[cell] < 0 {
                self.overload_count -= 1;
                self.overload_penalty -= self.weights[cell];
            }
            self.free_field_counts[cell] += 1;
        }
    }

    pub fn get_cell_count(&self) -> usize {
        self.weights.len()
    }

    /// Raises the weights of overloaded cells and lowers the others. The decay fades out as
    /// `progress` nears 1, which drives the search to a valid schedule.
    pub fn adapt_weights(&mut self, progress: f64) {
        let decay = 1.0 - DECAY_RATE * (1.0 - progress);
        let cap = interpolate_geometrically([INITIAL_WEIGHT_CAP, MAX_WEIGHT], progress);
        self.overload_penalty = 0.0;
        for (weight, &free_field_count) in self.weights.iter_mut().zip(&self.free_field_counts) {
            if free_field_count < 0 {
                *weight = (*weight * (1.0 + GROWTH_RATE)).min(cap);
                self.overload_penalty += *weight * f64::from(-free_field_count);
            } else {
                *weight = (*weight * decay).max(MIN_WEIGHT);
            }
        }
    }

    /// Requires that no cell is overloaded.
    pub fn reset_weights(&mut self, allows_overload: bool) {
        self.weights.fill(if allows_overload {
            INITIAL_WEIGHT
        } else {
            MAX_WEIGHT
        });
        self.overload_penalty = 0.0;
    }
}
